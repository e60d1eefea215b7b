<resources>
    <string name="app_name">Spentiment</string>
</resources>
