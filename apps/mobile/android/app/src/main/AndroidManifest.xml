<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <uses-permission android:name="android.permission.INTERNET" />
  <uses-permission android:name="android.permission.ACCESS_COARSE_LOCATION" />
  <uses-permission android:name="android.permission.ACCESS_FINE_LOCATION" />

  <!-- CAMERA stays undeclared: declaring it makes the system camera intent require it. -->

  <uses-feature
    android:name="android.hardware.location"
    android:required="false" />

  <queries>
    <intent>
      <action android:name="android.intent.action.VIEW" />
      <data
        android:scheme="nmap"
        android:host="*" />
    </intent>
    <intent>
      <action android:name="android.intent.action.VIEW" />
      <data
        android:scheme="kakaomap"
        android:host="*" />
    </intent>
  </queries>

  <!-- Backup and device transfer are off because AsyncStorage holds the tokens. -->
  <!-- The React Native Gradle plugin sets usesCleartextTraffic to true only in debug builds. -->
  <application
    android:name=".MainApplication"
    android:label="@string/app_name"
    android:icon="@mipmap/ic_launcher"
    android:allowBackup="false"
    android:dataExtractionRules="@xml/data_extraction_rules"
    android:theme="@style/AppTheme"
    android:usesCleartextTraffic="${usesCleartextTraffic}"
    android:supportsRtl="false">
    <meta-data
      android:name="com.google.android.geo.API_KEY"
      android:value="${googleMapsApiKey}" />
    <activity
      android:name=".MainActivity"
      android:label="@string/app_name"
      android:configChanges="keyboard|keyboardHidden|layoutDirection|locale|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
      android:launchMode="singleTask"
      android:screenOrientation="portrait"
      android:windowSoftInputMode="adjustResize"
      android:exported="true"
      android:theme="@style/BootTheme">
      <intent-filter>
        <action android:name="android.intent.action.MAIN" />
        <category android:name="android.intent.category.LAUNCHER" />
      </intent-filter>
    </activity>
  </application>
</manifest>
