package app.noonmark.daycountdown.core

import java.io.File
import java.time.ZoneId

private val PROBED_SIZES =
  listOf(WidgetSize(150, 150), WidgetSize(320, 100), WidgetSize(320, 150), WidgetSize(320, 330))

/**
 * Prints one JSON line for each input line "snapshotPath<TAB>timeZone<TAB>epochMs".
 * nativeProbe.ts declares the output, and main.swift prints the same fields.
 */
fun main() {
  val snapshotsByPath = mutableMapOf<String, WidgetSnapshot?>()
  for (line in generateSequence(::readlnOrNull)) {
    val (path, timeZone, epochMs) = line.split("\t")
    val snapshot = snapshotsByPath.getOrPut(path) { parseSnapshot(File(path).readText()) }
    println(formatJson(describeContent(snapshot, epochMs.toLong(), ZoneId.of(timeZone))))
  }
}

private fun describeContent(snapshot: WidgetSnapshot?, nowMs: Long, zone: ZoneId): Map<String, *> {
  val content = getDayContent(snapshot, nowMs, zone)
  val refreshMs = findNextRefreshMs(snapshot, nowMs, zone)
  return mapOf(
    "day" to describeInterval(content.day),
    "elapsedFraction" to content.elapsedFraction,
    "foreground" to formatColor(content.palette.foreground),
    "background" to listOf(content.palette.top, content.palette.bottom).map(::formatColor),
    "sky" to content.palette.sky.map { formatColor(it.color) },
    "nextRefreshMs" to refreshMs,
    "alarmWindow" to describeInterval(getAlarmWindow(nowMs, refreshMs, content.day.endMs)),
    "layouts" to PROBED_SIZES.associate {
      "${it.widthDp}x${it.heightDp}" to selectWidgetLayout(it, content).name
    },
    "caption" to content.labels?.leftToday,
    "marker" to content.marker?.let(::describeMarker),
    "nextEvent" to content.nextEvent?.let { mapOf("label" to it.label, "value" to it.value) },
  ).filterValues { it != null }
}

private fun describeInterval(interval: Interval): Map<String, *> =
  mapOf("startMs" to interval.startMs, "endMs" to interval.endMs)

private fun describeMarker(marker: SkyMarker): Map<String, *> {
  val center = SkyGeometry(360.0, 200.0).getArcPoint(marker.position)
  val moonPoints = marker.moon?.let { listMoonPoints(it, SkyPoint(0.0, 0.0)) }.orEmpty()
  return mapOf(
    "body" to if (marker.moon == null) "sun" else "moon",
    "position" to marker.position,
    "color" to formatColor(marker.color),
    "accessibilityLabel" to marker.accessibilityLabel,
    "center" to listOf(center.x, center.y),
    "moonPoints" to moonPoints.map { listOf(it.x, it.y) },
  )
}

private fun formatColor(color: Int): String = "#%06x".format(color and 0xFFFFFF)

private fun formatJson(value: Any?): String = when (value) {
  is String -> value.asIterable().joinToString("", "\"", "\"") { "\\u%04x".format(it.code) }

  is List<*> -> value.joinToString(",", "[", "]") { formatJson(it) }

  is Map<*, *> -> value.entries.joinToString(",", "{", "}") {
    "${formatJson(it.key)}:${formatJson(it.value)}"
  }

  else -> value.toString()
}
