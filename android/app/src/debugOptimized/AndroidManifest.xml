<manifest
    xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
    <!-- Debug builds load JavaScript and assets from Metro over HTTP. -->
    <uses-permission
        android:name="android.permission.INTERNET"
        tools:node="replace" />

    <application
        android:usesCleartextTraffic="true"
        tools:replace="android:usesCleartextTraffic" />
</manifest>
