<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later; the same rules as backup_rules.xml. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="." />
        <exclude domain="file" path="datastore" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="." />
        <exclude domain="file" path="datastore" />
    </device-transfer>
</data-extraction-rules>
