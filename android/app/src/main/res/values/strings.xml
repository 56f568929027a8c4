<resources>
    <string name="app_name">Pilcrow</string>
</resources>
