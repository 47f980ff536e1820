<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#0061FF" android:endColor="#40E0D0" />
</shape>
