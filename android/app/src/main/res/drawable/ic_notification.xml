<!-- The mark of assets/logo-mark.svg. Android uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="32"
    android:viewportHeight="32">
    <group android:translateX="-9" android:translateY="-8.75">
        <path
            android:pathData="M13,14h22M13,23h12M13,32h5M24,31l4.5,4.5L37,26"
            android:strokeColor="#FFFFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
    </group>
</vector>
