<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <group android:pivotX="54" android:pivotY="54" android:scaleX="0.7" android:scaleY="0.7">
    <path android:fillColor="#FFFFFF" android:pathData="M54,18L83,28v25c0,18 -12,31 -29,38c-17,-7 -29,-20 -29,-38V28z"/>
    <path android:strokeColor="@color/colorPrimary" android:strokeWidth="3.4" android:strokeLineCap="round" android:strokeLineJoin="round"
      android:pathData="M34,59a7.5,7.5 0,1 0,15 0a7.5,7.5 0,1 0,-15 0M59,59a7.5,7.5 0,1 0,15 0a7.5,7.5 0,1 0,-15 0M54,60v-8l-6,-5l8,-6l4,6h5"/>
    <path android:fillColor="#DC2626" android:pathData="M57.4,34.5a3.6,3.6 0,1 0,7.2 0a3.6,3.6 0,1 0,-7.2 0"/>
  </group>
</vector>
