<resources>
    <string name="app_name">VHS Tracker</string>
</resources>
