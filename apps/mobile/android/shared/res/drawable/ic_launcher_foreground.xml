<!-- A launcher shows the middle two thirds of this. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group
        android:translateX="24"
        android:translateY="24">
        <path
            android:pathData="@string/logo_brush"
            android:strokeWidth="9"
            android:strokeColor="@android:color/white"
            android:strokeLineCap="round" />
    </group>
</vector>
