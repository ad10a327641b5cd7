<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#3B82F6" android:endColor="#1E40AF" />
</shape>
