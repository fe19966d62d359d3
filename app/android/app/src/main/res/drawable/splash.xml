<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/ground"/>
  <item android:drawable="@drawable/ic_launcher_foreground" android:gravity="center" android:width="216dp" android:height="216dp"/>
</layer-list>
