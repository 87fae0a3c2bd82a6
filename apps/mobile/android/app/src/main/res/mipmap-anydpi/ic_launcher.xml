<!-- For Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="112"
    android:viewportHeight="112">
    <group
        android:translateX="8"
        android:translateY="8">
        <path
            android:fillColor="@color/logo_green"
            android:pathData="@string/logo_square" />
        <path
            android:pathData="@string/logo_brush"
            android:strokeWidth="9"
            android:strokeColor="@android:color/white"
            android:strokeLineCap="round" />
    </group>
</vector>
