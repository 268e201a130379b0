<resources>
    <string name="app_name">Thudlog</string>
</resources>
