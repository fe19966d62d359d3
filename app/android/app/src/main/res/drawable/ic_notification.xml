<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp"
  android:viewportWidth="108" android:viewportHeight="108">
  <group android:pivotX="54" android:pivotY="54" android:scaleX="1.2" android:scaleY="1.2">
    <path android:pathData="M24 46 42 64 82 24M62 24h20v20M24 84h60" android:strokeColor="#FFFFFF"
      android:strokeWidth="11" android:strokeLineCap="round" android:strokeLineJoin="round"/>
  </group>
</vector>
