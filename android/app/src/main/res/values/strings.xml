<resources>
    <string name="app_name" translatable="false">Vitrina</string>
</resources>
