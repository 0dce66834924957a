<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="52"
    android:viewportHeight="52">
    <group android:translateX="-12.5" android:translateY="-12">
        <path
            android:pathData="M18,34v8M27,28v20M36,39l8,9l15,-20"
            android:strokeColor="@color/logo_mark"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
    </group>
</vector>
