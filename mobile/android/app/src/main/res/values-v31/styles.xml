<resources>
  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:windowSplashScreenBackground">@color/page</item>
    <item name="android:windowSplashScreenAnimatedIcon">@android:color/transparent</item>
  </style>
</resources>
