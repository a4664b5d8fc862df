<resources>
    <string name="app_name">Smetka</string>
</resources>
