<resources>
    <string name="no_phone_title">Open Fudemichi on your phone</string>
    <string name="no_phone_body">Your fading kanji will appear here.</string>
    <string name="nothing_fading_title">Nothing is fading</string>
    <string name="nothing_fading_body">Kanji that you have written appear here when they start to fade.</string>
    <string name="limit_reached">Today’s free sessions are used. There are more tomorrow, or unlock on your phone.</string>
    <string name="fading">Fading</string>
    <string name="start">Start practice</string>
    <string name="free_left">%d free left today</string>

    <string name="position">%1$d of %2$d</string>
    <string name="write">Write</string>
    <string name="leave">Leave</string>
    <string name="canvas">Writing area</string>
    <string name="show_me">Show me</string>
    <string name="trace">Trace it</string>

    <string name="written_well">%1$d of %2$d written well</string>
    <string name="correct">Correct</string>
    <string name="missed">Missed</string>
    <string name="done">Done</string>
</resources>
