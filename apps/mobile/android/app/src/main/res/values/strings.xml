<resources>
    <string name="app_name">Matjjang</string>
</resources>
