<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:fillColor="#FFFFFF" android:pathData="M12,2l8,2.8v6.9c0,4.9 -3.3,8.4 -8,10.3c-4.7,-1.9 -8,-5.4 -8,-10.3V4.8z"/>
</vector>
