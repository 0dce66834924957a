<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/alarm_on_accent">
    <item>
        <shape>
            <corners android:radius="38dp" />
            <solid android:color="@color/alarm_accent" />
        </shape>
    </item>
</ripple>
