<resources>
    <string name="app_name">Offangle</string>
</resources>
