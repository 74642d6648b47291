<resources>
    <string name="app_name">Wildacre</string>
</resources>
