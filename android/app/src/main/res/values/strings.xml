<resources>
    <string name="app_name">VhsTracker</string>
</resources>
