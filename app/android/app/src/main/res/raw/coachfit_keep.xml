<!-- Looked up by name from JavaScript, so resource shrinking cannot see that they are used. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@raw/rest_over,@drawable/ic_notification"/>
