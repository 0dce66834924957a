<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <capability android:name="actions.intent.CREATE_THING">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.voicedo.planner.MainActivity"
            android:targetPackage="app.voicedo.planner">
            <url-template android:value="voicedo://note{?text}" />
            <parameter
                android:name="thing.name"
                android:key="text" />
        </intent>
    </capability>

    <!-- Launches the shortcut that the spoken feature matches, or else the app. -->
    <capability android:name="actions.intent.OPEN_APP_FEATURE">
        <shortcut-fulfillment>
            <parameter android:name="feature" />
        </shortcut-fulfillment>
        <intent
            android:action="android.intent.action.MAIN"
            android:targetClass="app.voicedo.planner.MainActivity"
            android:targetPackage="app.voicedo.planner" />
    </capability>

    <shortcut
        android:icon="@mipmap/ic_launcher"
        android:shortcutId="record"
        android:shortcutLongLabel="@string/shortcut_record_long"
        android:shortcutShortLabel="@string/shortcut_record">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="voicedo://record"
            android:targetClass="app.voicedo.planner.MainActivity"
            android:targetPackage="app.voicedo.planner" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding
                android:key="feature"
                android:value="@array/shortcut_record_synonyms" />
        </capability-binding>
    </shortcut>
</shortcuts>
