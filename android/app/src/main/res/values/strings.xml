<resources>
    <string name="app_name">Kıvam</string>
</resources>
