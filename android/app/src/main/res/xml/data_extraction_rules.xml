<?xml version="1.0" encoding="utf-8"?>
<!--
  From Android 12. Only what is included is copied, so photos, the phone-only store and the
  token stay behind. backup_rules.xml says the same for earlier versions.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="async-storage/databases/lissom-records" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="async-storage/databases/lissom-records" />
    </device-transfer>
</data-extraction-rules>
