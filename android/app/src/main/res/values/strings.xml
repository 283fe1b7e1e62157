<resources>
    <string name="app_name">Swarmlens</string>
</resources>
