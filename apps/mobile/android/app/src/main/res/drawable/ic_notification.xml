<!-- The reminder's icon. The system uses only its outline. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="68"
    android:viewportHeight="68">
    <group
        android:translateX="-14"
        android:translateY="-14">
        <path
            android:pathData="@string/logo_brush"
            android:strokeWidth="9"
            android:strokeColor="@android:color/white"
            android:strokeLineCap="round" />
    </group>
</vector>
