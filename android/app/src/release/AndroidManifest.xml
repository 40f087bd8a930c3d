<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Keeps a Maven dependency from merging network access into the app. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />

</manifest>
