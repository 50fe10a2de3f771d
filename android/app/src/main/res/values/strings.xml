<resources>
    <string name="app_name">Gabarit</string>
</resources>
