<resources>
    <string name="app_name">Asfound</string>
</resources>
