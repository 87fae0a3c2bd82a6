<resources>
    <style name="AppTheme" parent="@android:style/Theme.DeviceDefault">
        <!-- A stroke from left to right, as in 一, would close the app. WearApp handles the swipe. -->
        <item name="android:windowSwipeToDismiss">false</item>
    </style>
</resources>
