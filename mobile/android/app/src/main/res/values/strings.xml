<resources>
  <string name="app_name">Stargazing Forecast</string>
  <string name="launcher_name">Stargazing</string>
</resources>
