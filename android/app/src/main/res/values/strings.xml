<resources>
    <string name="app_name">Clearstart</string>
</resources>
