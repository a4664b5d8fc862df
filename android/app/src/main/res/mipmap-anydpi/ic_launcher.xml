<!-- assets/logo-mark.svg, for Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/brand_accent"
        android:pathData="M12,0h24a12,12 0,0 1,12 12v24a12,12 0,0 1,-12 12h-24a12,12 0,0 1,-12 -12v-24a12,12 0,0 1,12 -12z" />
    <path
        android:pathData="M13,14h22M13,23h12M13,32h5M24,31l4.5,4.5L37,26"
        android:strokeColor="@color/brand_primary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="4" />
</vector>
