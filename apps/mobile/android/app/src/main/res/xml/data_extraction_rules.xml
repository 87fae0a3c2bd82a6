<?xml version="1.0" encoding="utf-8"?>
<!-- Only the learner's records are backed up: not the dictionary, and not the sign-in token. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="mmkv/" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="mmkv/" />
    </device-transfer>
</data-extraction-rules>
