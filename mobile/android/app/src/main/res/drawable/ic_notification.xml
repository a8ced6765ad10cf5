<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="100"
  android:viewportHeight="100">
  <group android:pivotX="50" android:pivotY="50" android:scaleX="1" android:scaleY="1">
    <path android:fillColor="#FFFFFF" android:pathData="M50 2L54.96 38.03L68.67 31.33L61.97 45.04L98 50L61.97 54.96L68.67 68.67L54.96 61.97L50 98L45.04 61.97L31.33 68.67L38.03 54.96L2 50L38.03 45.04L31.33 31.33L45.04 38.03Z" />
  </group>
</vector>
