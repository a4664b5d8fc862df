<resources>
    <string name="app_name">Сметка</string>
    <string name="caller_label_caption">Сметка · нажмите, чтобы закрыть</string>
    <string name="caller_label_channel">Кто звонит</string>
</resources>
