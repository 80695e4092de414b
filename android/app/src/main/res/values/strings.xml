<resources>
    <string name="app_name">Alphapea</string>
</resources>
