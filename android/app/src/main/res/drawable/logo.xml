<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="76"
    android:viewportHeight="76">
    <path
        android:fillColor="@color/logo_tile"
        android:pathData="M21,0h34a21,21 0,0 1,21 21v34a21,21 0,0 1,-21 21h-34a21,21 0,0 1,-21 -21v-34a21,21 0,0 1,21 -21z" />
    <path
        android:pathData="M18,34v8M27,28v20M36,39l8,9l15,-20"
        android:strokeColor="@color/logo_mark"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="5" />
</vector>
