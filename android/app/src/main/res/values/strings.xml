<resources>
    <string name="app_name">Kvinta</string>
</resources>
