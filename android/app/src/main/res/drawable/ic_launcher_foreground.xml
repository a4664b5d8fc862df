<!-- The mark of assets/logo-mark.svg, inside the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="80"
    android:viewportHeight="80">
    <group android:translateX="16" android:translateY="16">
        <path
            android:pathData="M13,14h22M13,23h12M13,32h5M24,31l4.5,4.5L37,26"
            android:strokeColor="@color/brand_primary"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
    </group>
</vector>
