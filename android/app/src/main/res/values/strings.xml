<resources>
    <string name="app_name">Kivam</string>
</resources>
