<resources>
    <string name="app_name">Kithbook</string>
</resources>
