<resources>
    <string name="app_name">Lissom</string>
</resources>
