<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. The files directory holds the database and the photos. -->
<full-backup-content>
    <include domain="file" path="." />
    <!-- The session token, which only this device's keystore can decrypt. -->
    <exclude domain="file" path="datastore" />
</full-backup-content>
