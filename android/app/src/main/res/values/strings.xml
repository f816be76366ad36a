<resources>
    <string name="app_name">Baari</string>
</resources>
