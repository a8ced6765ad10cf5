<resources>
  <!-- A dark parent keeps the time picker and the system bars' icons dark-friendly too. -->
  <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
    <item name="colorPrimary">@color/page</item>
    <item name="colorAccent">@color/accent</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:windowBackground">@color/page</item>
  </style>

  <!-- Plain, since it shows before the app knows whether red light is on. -->
  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:windowDrawsSystemBarBackgrounds">true</item>
  </style>
</resources>
