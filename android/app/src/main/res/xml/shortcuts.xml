<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_shortcut_new_contact"
        android:shortcutId="new_contact"
        android:shortcutShortLabel="@string/shortcut_new_contact">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="kithbook://new-contact"
            android:targetClass="app.kithbook.shortcuts.ForwardLinkActivity"
            android:targetPackage="app.kithbook" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_find_contacts"
        android:shortcutId="find_contacts"
        android:shortcutShortLabel="@string/shortcut_find_contacts">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="kithbook://find"
            android:targetClass="app.kithbook.shortcuts.ForwardLinkActivity"
            android:targetPackage="app.kithbook" />
    </shortcut>
</shortcuts>
