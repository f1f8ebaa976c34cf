<resources>
    <string name="app_name">맛짱</string>
</resources>
