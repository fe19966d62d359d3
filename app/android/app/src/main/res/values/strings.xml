<resources>
  <string name="app_name">CoachFit</string>
  <string name="health_privacy_title">How CoachFit uses your health data</string>
  <string name="health_privacy_text">CoachFit reads your weight, body fat, resting heart rate and steps from Health Connect, and writes nothing to it.\n\nThese readings go to your health program\'s own server, where you and your coach can see them. Other members cannot.\n\nYou can unlink Health Connect, or delete your account and its readings, in CoachFit\'s Settings.</string>
</resources>
