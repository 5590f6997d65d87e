<resources>
  <string name="app_name">Cyclist Safety</string>
</resources>