<resources>
    <string name="app_name">Kithbook</string>
    <string name="shortcut_new_contact">New contact</string>
    <string name="shortcut_find_contacts">Find contacts</string>
    <string name="shortcut_open_contact">Open contact</string>
    <string name="choose_contact_search">Search contacts</string>
    <string name="choose_contact_empty">No contacts found. Contacts that you add in Kithbook appear here.</string>
</resources>
