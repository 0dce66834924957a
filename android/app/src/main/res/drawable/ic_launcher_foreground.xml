<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="114"
    android:viewportHeight="114">
    <group android:translateX="19" android:translateY="19">
        <path
            android:pathData="M18,34v8M27,28v20M36,39l8,9l15,-20"
            android:strokeColor="@color/logo_mark"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
    </group>
</vector>
