<resources>
    <string name="app_name">Smetka</string>
    <string name="caller_label_caption">Smetka · tap to close</string>
    <string name="caller_label_channel">Who is calling</string>
</resources>
