<!-- The system shows a circle of 192 from the middle of this. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:translateX="96"
        android:translateY="96">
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
