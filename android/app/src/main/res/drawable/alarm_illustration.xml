<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="184dp"
    android:height="184dp"
    android:viewportWidth="184"
    android:viewportHeight="184">
    <path
        android:fillAlpha="0.06"
        android:fillColor="@color/alarm_accent"
        android:pathData="M92,0a92,92 0,1 0,0 184a92,92 0,1 0,0 -184z" />
    <path
        android:fillAlpha="0.06"
        android:fillColor="@color/alarm_accent"
        android:pathData="M92,22a70,70 0,1 0,0 140a70,70 0,1 0,0 -140z" />
    <path
        android:fillAlpha="0.06"
        android:fillColor="@color/alarm_accent"
        android:pathData="M92,40a52,52 0,1 0,0 104a52,52 0,1 0,0 -104z" />
    <group android:scaleX="2.25" android:scaleY="2.25" android:translateX="65" android:translateY="65">
        <path
            android:pathData="M12,5a8,8 0,1 0,0 16a8,8 0,1 0,0 -16zM12,9v4l2,2M5,3L2,6M19,3l3,3M6.4,18.7L4,21M17.6,18.7L20,21"
            android:strokeColor="@color/alarm_accent"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="1.8" />
    </group>
</vector>
